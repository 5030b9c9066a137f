<!-- A 96 dp logo on the splash screen's 288 dp canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96">
        <path android:fillColor="@color/logo_background" android:pathData="@string/logo_tile_path" />
        <path android:fillColor="#FFD166" android:pathData="@string/logo_sun_path" />
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_envelope_path" />
    </group>
</vector>
