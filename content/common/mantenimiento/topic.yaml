title: Neumáticos, frenos y mantenimiento
order: 13
