<resources>
    <color name="background">#021526</color>
    <color name="launch_frame">#FFFFFF</color>
</resources>
