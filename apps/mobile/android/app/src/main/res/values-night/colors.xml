<resources>
    <color name="background">#0e121c</color>
    <color name="primary">#8fb0ff</color>
</resources>
