<resources>
    <color name="app_background">#0D1018</color>
    <color name="app_primary">#6FAEFF</color>
</resources>
