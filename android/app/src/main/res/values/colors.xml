<resources>
    <color name="background">#F4F5F6</color>
    <color name="launch_frame">#021526</color>
    <color name="accent">#F2522E</color>
    <color name="icon_background">#021526</color>
</resources>
