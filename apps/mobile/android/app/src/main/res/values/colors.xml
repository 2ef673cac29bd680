<resources>
    <color name="background">#f5f9ff</color>
    <color name="primary">#2455d6</color>
</resources>
