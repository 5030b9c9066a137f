<resources>
    <color name="primary">#30D158</color>
    <color name="window_background">#000000</color>
</resources>
