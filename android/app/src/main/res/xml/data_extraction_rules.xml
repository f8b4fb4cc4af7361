<data-extraction-rules>
    <!-- A section without rules would include everything. -->
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>

    <!-- The default directories of expo-sqlite and react-native-mmkv. -->
    <device-transfer>
        <include domain="file" path="SQLite/" />
        <include domain="file" path="mmkv/" />
    </device-transfer>
</data-extraction-rules>
