<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M33.46,61.88A22,22 0 1,1 46.12,74.54"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.2" />
    <path
        android:pathData="M66.27,52.93A12.32,12.32 0 1,1 55.07,41.73"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.2" />
    <path
        android:pathData="M54,54L69.56,38.44"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="3.2" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M49.6,54a4.4,4.4 0 1,0 8.8,0a4.4,4.4 0 1,0 -8.8,0Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M34.37,69.56a4.07,4.07 0 1,0 8.14,0a4.07,4.07 0 1,0 -8.14,0Z" />
</vector>
