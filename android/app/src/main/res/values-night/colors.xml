<resources>
    <color name="page">#0B0E14</color>
    <color name="accent">#4F7EE8</color>
</resources>
