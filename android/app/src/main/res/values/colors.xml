<resources>
    <color name="app_background">#F9F9FF</color>
    <color name="app_primary">#0066E0</color>
    <color name="ic_launcher_background">#0066E0</color>
</resources>
