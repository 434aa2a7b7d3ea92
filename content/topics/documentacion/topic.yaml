title: Documentación, ITV y seguro
order: 16
