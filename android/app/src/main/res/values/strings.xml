<resources>
    <string name="app_name">Chalkspot</string>
</resources>
