<?xml version="1.0" encoding="utf-8"?>
<!-- An adaptive icon shows the middle two thirds of its layers. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:drawable="@drawable/ic_mark"
    android:inset="25%" />
