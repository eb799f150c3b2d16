<resources>
    <string name="app_name">Careslot</string>
</resources>
