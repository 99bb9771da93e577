<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M54,35 a22,22 0 1,0 0.01,0 Z M49,27 h10 M54,27 v7 M70.5,40.5 l3,-3"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
    <path
        android:pathData="M45,67 v-9 M54,67 v-13 M63,67 v-11"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="5.5" />
    <path
        android:pathData="M44,47 h3 M52.5,47 h3 M61,47 h3"
        android:strokeColor="#FBBF24"
        android:strokeLineCap="round"
        android:strokeWidth="2.2" />
</vector>
