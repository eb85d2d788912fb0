<?xml version="1.0" encoding="utf-8"?>
<!-- The header and primary colours of the light theme in src/assets. -->
<resources>
    <color name="launch_background">#C4401C</color>
    <color name="primary">#C4401C</color>
</resources>
