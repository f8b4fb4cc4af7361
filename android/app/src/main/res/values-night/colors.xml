<resources>
    <color name="sayleaf_background">#0C1215</color>
    <color name="sayleaf_primary">#8AD1C9</color>
    <bool name="sayleaf_is_light_theme">false</bool>
</resources>
