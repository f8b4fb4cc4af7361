<resources>
    <color name="sayleaf_background">#EEF2F5</color>
    <color name="sayleaf_primary">#1A6764</color>
    <color name="sayleaf_logo_background">#1A6764</color>
    <color name="sayleaf_logo_foreground">#CBEAE6</color>
    <bool name="sayleaf_is_light_theme">true</bool>
</resources>
