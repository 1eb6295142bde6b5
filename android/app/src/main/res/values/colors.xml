<resources>
    <color name="accent">#14604F</color>
    <color name="background">#F3F2EE</color>
    <color name="surface">#FFFFFF</color>
    <color name="icon_background">#14604F</color>
</resources>
