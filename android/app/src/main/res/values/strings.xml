<resources>
    <string name="app_name">Inkhall</string>
</resources>
