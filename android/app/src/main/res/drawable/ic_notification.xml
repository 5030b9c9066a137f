<!-- Android uses only the alpha channel of a notification icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="68"
    android:viewportHeight="68">
    <group android:translateX="-14" android:translateY="-15">
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_sun_path" />
        <path android:fillColor="#FFFFFF" android:pathData="@string/logo_envelope_path" />
    </group>
</vector>
