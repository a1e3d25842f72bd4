<resources>
    <color name="page">#EDEEF2</color>
    <color name="accent">#2F5FCC</color>
</resources>
