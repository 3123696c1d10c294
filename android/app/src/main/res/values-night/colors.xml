<resources>
    <color name="primary">#66A8FF</color>
    <color name="screen_background">#0E1218</color>
</resources>
