<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M3.04,15.44A9.6,9.6 0 1,1 8.56,20.96"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="1.8" />
    <path
        android:pathData="M17.36,11.53A5.38,5.38 0 1,1 12.47,6.64"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="1.8" />
    <path
        android:pathData="M12,12L18.79,5.21"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="1.8" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M10.08,12a1.92,1.92 0 1,0 3.84,0a1.92,1.92 0 1,0 -3.84,0Z" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M3.43,18.79a1.78,1.78 0 1,0 3.56,0a1.78,1.78 0 1,0 -3.56,0Z" />
</vector>
