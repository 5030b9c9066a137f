<!-- Android 7 has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="112"
    android:viewportHeight="112">
    <group android:translateX="8" android:translateY="8">
        <path android:fillColor="@color/logo_background" android:pathData="@string/logo_tile_path" />
        <path android:fillColor="#FFD166" android:pathData="@string/logo_sun_path" />
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_envelope_path" />
    </group>
</vector>
