<resources>
    <color name="chalkspot_primary">#133E87</color>
    <color name="chalkspot_accent">#B1F0F7</color>
    <color name="chalkspot_text">#14202B</color>
</resources>
