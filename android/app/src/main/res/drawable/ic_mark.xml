<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of src/components/Logo.tsx without its tile. It is also the notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="75"
    android:viewportHeight="75">
    <group android:translateX="-12.5" android:translateY="-12.5">
        <path
            android:pathData="M64.4,30.3 A25,25 0 1,0 64.4,69.7"
            android:strokeWidth="13"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round" />
        <path android:fillColor="#FFFFFF" android:pathData="M44,50 a5,5 0 1,0 10,0 a5,5 0 1,0 -10,0 Z" />
        <path android:fillColor="#B1F0F7" android:pathData="M66,50 a8,8 0 1,0 16,0 a8,8 0 1,0 -16,0 Z" />
    </group>
</vector>
