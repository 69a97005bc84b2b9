<resources>
    <string name="app_name">Beifahrer</string>
</resources>
