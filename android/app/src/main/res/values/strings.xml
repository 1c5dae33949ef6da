<resources>
    <string name="app_name">Rifqa</string>
</resources>
