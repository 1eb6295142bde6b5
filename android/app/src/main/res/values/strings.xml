<resources>
    <string name="app_name">Holdall</string>
</resources>
