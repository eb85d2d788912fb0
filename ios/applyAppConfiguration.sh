#!/bin/sh
# Xcode build phase: copies the version and the Google sign-in URL scheme from app.json into the
# built Info.plist, so that they always match the values in the JavaScript bundle.
set -eu

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

read_setting() {
  plutil -extract "$1" raw -o - "$SRCROOT/../app.json"
}

version=$(read_setting version)
build_number=$(read_setting buildNumber)
client_id=$(read_setting google.iosClientId)

plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"
plutil -replace CFBundleVersion -string "$build_number" "$info_plist"

if [ -n "$client_id" ]; then
  url_scheme="com.googleusercontent.apps.${client_id%.apps.googleusercontent.com}"
  plutil -replace CFBundleURLTypes -json "[{\"CFBundleURLSchemes\": [\"$url_scheme\"]}]" "$info_plist"
fi
