<resources>
    <color name="navy">#0F1E35</color>
    <color name="primary">#2563EB</color>
</resources>
