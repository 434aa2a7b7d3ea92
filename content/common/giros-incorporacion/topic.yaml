title: Incorporación, giros y marcha atrás
order: 6
