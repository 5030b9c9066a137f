<resources>
    <color name="logo_background">#0B7A3B</color>
    <color name="primary">#0B7A3B</color>
    <color name="window_background">#F5F5F7</color>
</resources>
