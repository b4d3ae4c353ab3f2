<resources>
  <color name="accent">#ffc861</color>
  <color name="page">#0b1523</color>
</resources>
