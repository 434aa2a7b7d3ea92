title: Casco y equipamiento
order: 3
