<resources>
    <string name="app_name">Boltyard</string>
</resources>
