title: Casco y equipamiento
order: 1
