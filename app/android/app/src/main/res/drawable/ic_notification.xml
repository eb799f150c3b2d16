<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
    <path android:pathData="M17.5,7 A7.5,7.5 0 1 0 17.5,17" android:strokeColor="#FFFFFF" android:strokeWidth="3" android:strokeLineCap="round" />
</vector>
