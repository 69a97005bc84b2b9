<resources>
    <color name="page">#0a0a0a</color>
    <color name="blue">#274dd3</color>
    <color name="lightBlue">#7b96ff</color>
</resources>
