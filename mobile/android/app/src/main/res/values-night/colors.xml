<resources>
    <color name="accent">#4fd1a1</color>
    <color name="background">#121618</color>
</resources>
