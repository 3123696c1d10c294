<resources>
    <color name="icon_background">#1261DC</color>
    <color name="primary">#1261DC</color>
    <color name="screen_background">#F7F8FB</color>
</resources>
