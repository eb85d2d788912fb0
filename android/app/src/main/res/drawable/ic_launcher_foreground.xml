<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M54,54L40.23,34.34A24,24 0 0,1 70.97,37.03Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endColor="#A6FFFFFF"
                android:endX="64.18"
                android:endY="43.82"
                android:startColor="#00FFFFFF"
                android:startX="45.74"
                android:startY="42.2"
                android:type="linear" />
        </aapt:attr>
    </path>
    <path
        android:pathData="M31.59,62.6A24,24 0 1,1 45.4,76.41"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3" />
    <path
        android:pathData="M40.56,54a13.44,13.44 0 1,0 26.88,0a13.44,13.44 0 1,0 -26.88,0Z"
        android:strokeAlpha="0.55"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="2.1" />
    <path
        android:pathData="M54,54L70.97,37.03"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M49.2,54a4.8,4.8 0 1,0 9.6,0a4.8,4.8 0 1,0 -9.6,0Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M32.59,70.97a4.44,4.44 0 1,0 8.88,0a4.44,4.44 0 1,0 -8.88,0Z" />
</vector>
