<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <gradient android:angle="315" android:endColor="@color/chalkspot_accent" android:startColor="@android:color/white" />
        </shape>
    </item>
    <item android:width="96dp" android:height="96dp" android:gravity="center">
        <shape>
            <solid android:color="@color/chalkspot_primary" />
            <corners android:radius="25dp" />
        </shape>
    </item>
    <item android:width="144dp" android:height="144dp" android:drawable="@drawable/ic_launcher_foreground" android:gravity="center" />
</layer-list>
