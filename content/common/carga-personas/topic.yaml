title: Carga y personas transportadas
order: 11
