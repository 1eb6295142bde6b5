<resources>
    <color name="accent">#7FD1B7</color>
    <color name="background">#0F1211</color>
    <color name="surface">#1C201E</color>
</resources>
