<?xml version="1.0" encoding="utf-8"?>
<!-- Also the monochrome layer, which keeps only alpha: no shape may be filled with the background color. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.6875"
        android:scaleY="0.6875"
        android:translateX="21"
        android:translateY="21">
        <path
            android:pathData="M73,31 L47.5,16.3 L20,32.1 V63.9 L47.5,79.7 L67.8,68"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M47.5,31.5 l12.3,7.1 l-12.3,7.1 l-12.3,-7.1 z M33.2,42.1 l12.3,7.1 v5.2 l-12.3,-7.1 z M33.2,51.1 l12.3,7.1 v5.2 l-12.3,-7.1 z M61.8,42.1 v5.2 l-12.3,7.1 v-5.2 z M61.8,51.1 v5.2 l-12.3,7.1 v-5.2 z"
            android:strokeColor="#FFFFFF"
            android:strokeLineJoin="round"
            android:strokeWidth="1.5" />
        <path
            android:fillColor="#FFC247"
            android:pathData="M66,31.3 a7.5,7.5 0 1,0 15,0 a7.5,7.5 0 1,0 -15,0 z" />
        <path
            android:pathData="M68.3,64.7 a5.2,5.2 0 1,0 10.4,0 a5.2,5.2 0 1,0 -10.4,0 z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="4.6" />
    </group>
</vector>
