<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:pathData="M33,41 c5.25,-5 8.75,-5 14,0 s8.75,5 14,0 s8.75,-5 14,0 M33,54 c5.25,-5 8.75,-5 14,0 s8.75,5 14,0 s8.75,-5 14,0"
    android:strokeColor="#FFFFFF"
    android:strokeLineCap="round"
    android:strokeWidth="5.5" />
  <path
    android:pathData="M33,67 h0.01 M40,63.25 h0.01 M47,67 h0.01 M54,70.75 h0.01 M61,67 h0.01 M68,63.25 h0.01 M75,67 h0.01"
    android:strokeColor="#E8D5AD"
    android:strokeLineCap="round"
    android:strokeWidth="5.5" />
</vector>
