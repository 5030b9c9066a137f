<!-- The shapes of the logo on a 96 by 96 canvas. -->
<resources>
    <string name="logo_tile_path" translatable="false">M24,0h48a24,24 0 0 1 24,24v48a24,24 0 0 1 -24,24H24a24,24 0 0 1 -24,-24V24a24,24 0 0 1 24,-24z</string>
    <string name="logo_sun_path" translatable="false">M31.33,43.32A17,17 0 1 1 64.67,43.32L48,52.57z</string>
    <string name="logo_envelope_path" translatable="false">M18,43.5q0,-4 3.5,-2.2L48,56l26.5,-14.7q3.5,-1.8 3.5,2.2V68q0,7 -7,7H25q-7,0 -7,-7z</string>
</resources>
