<resources>
    <string name="app_name">Cratelane</string>
</resources>
