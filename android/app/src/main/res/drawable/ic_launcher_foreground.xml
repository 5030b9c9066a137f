<!-- The launcher's mask shows the middle two thirds. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:fillColor="#FFD166" android:pathData="@string/logo_sun_path" />
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_envelope_path" />
    </group>
</vector>
