<?xml version="1.0" encoding="utf-8"?>
<!-- The header and primary colours of the dark theme in src/assets. -->
<resources>
    <color name="launch_background">#6E2712</color>
    <color name="primary">#FF8A66</color>
</resources>
