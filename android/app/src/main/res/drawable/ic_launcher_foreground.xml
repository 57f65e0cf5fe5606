<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="190"
    android:viewportHeight="190">
    <group
        android:translateX="35"
        android:translateY="35">
        <path
            android:fillColor="#9FDDB4"
            android:pathData="M62 25c3-10 13-14 24-11-2 10-12 15-24 11z" />
        <path
            android:fillColor="#FFF4E6"
            android:pathData="M56 21h8c0 20 29 26 29 53 0 18-15 29-33 29S27 92 27 74c0-27 29-33 29-53z" />
        <path
            android:fillColor="#E8507F"
            android:pathData="M60 43c7 11 24 16 24 32 0 12-11 20-24 20s-24-8-24-20c0-16 17-21 24-32z" />
        <path
            android:pathData="M60 61v4M60 83v4M47 74h4M69 74h4M50.8 64.8l2.8 2.8M66.4 80.4l2.8 2.8M69.2 64.8l-2.8 2.8M53.6 80.4l-2.8 2.8"
            android:strokeWidth="3.8"
            android:strokeColor="#FFF4E6"
            android:strokeLineCap="round" />
    </group>
</vector>
