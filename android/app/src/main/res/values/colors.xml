<resources>
    <color name="background">#F8F9FB</color>
    <color name="primary">#0F766E</color>
</resources>
