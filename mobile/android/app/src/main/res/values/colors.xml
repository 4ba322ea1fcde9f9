<resources>
    <color name="brand">#08785a</color>
    <color name="accent">#08785a</color>
    <color name="background">#eff3f1</color>
</resources>
