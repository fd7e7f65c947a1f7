<resources>
    <color name="background">#071316</color>
    <color name="primary">#2DD4CF</color>
</resources>
