<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M39.5,34H68.5A2,2 0 0 1 70.5,36V72A2,2 0 0 1 68.5,74H39.5A2,2 0 0 1 37.5,72V36A2,2 0 0 1 39.5,34ZM54,34V74"
        android:strokeColor="@color/launch_frame"
        android:strokeWidth="3.6" />
    <path
        android:pathData="M37.5,58H70.5"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeWidth="3.6" />
    <path
        android:fillColor="@color/accent"
        android:pathData="M65.7,58a4.8,4.8 0 1 0 9.6,0a4.8,4.8 0 1 0 -9.6,0Z" />
</vector>
