title: Luces, espejos y advertencias
order: 11
