<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <!-- The bolt is a hole in the nut, so that the same drawable serves as the themed icon. -->
    <group android:translateX="14" android:translateY="14">
        <path
            android:fillColor="#4DA3FF"
            android:fillType="evenOdd"
            android:pathData="M14,2l10.4,6v12L14,26 3.6,20V8zM15.6,6.5L9,15.3h4.3l-0.9,6.2 6.6,-8.8h-4.3z" />
        <path
            android:pathData="M14,2l10.4,6v12L14,26 3.6,20V8z"
            android:strokeColor="#4DA3FF"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
