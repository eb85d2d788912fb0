import {encodeBase64, encodeUtf8} from '../domain/bytes';

const VCARD_MIME_TYPE = 'text/x-vcard';

/** Creates the `sharing` service from react-native-share. `temporaryFiles` removes its file. */
export function createSharing({Share, platform}) {
  return {
    /** Resolves when the share sheet closes, also if the user dismisses it. */
    async shareVCard(text) {
      await Share.open({
        url: `data:${VCARD_MIME_TYPE};base64,${encodeBase64(encodeUtf8(text))}`,
        type: VCARD_MIME_TYPE,
        // The library does not sanitize the name, so it is constant. Android appends the extension.
        filename: platform === 'ios' ? 'contact.vcf' : 'contact',
        // The default is the external cache, which the library's file provider does not expose.
        useInternalStorage: true,
        failOnCancel: false,
      });
    },
  };
}
